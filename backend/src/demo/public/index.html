<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Practicum Logbook demo</title>
    <link rel="icon" href="/site/icon.svg" />
    <link rel="stylesheet" href="/demo/page/page.css" />
    <link rel="stylesheet" href="/demo/page/parts.css" />
    <script type="module" src="/demo/page/page.js"></script>
  </head>
  <body>
    <main>
      <section class="guide">
        <header>
          <p class="brand">
            <img src="/site/icon.svg" alt="" /> Practicum Logbook <span class="badge">Demo</span>
          </p>
          <h1>Log it. Get it signed.<br />No signal needed.</h1>
          <p class="muted">
            The phone shows the real app, on a real server. Try its main job in two minutes.
          </p>
        </header>
        <ol class="steps">
          <li>
            <h2>Sign in</h2>
            <button id="quick-sign-in" class="primary" type="button" disabled>
              Sign in as a new student
            </button>
            <p id="notice" role="status"></p>
          </li>
          <li>
            <h2>Lose the signal</h2>
            <label class="switch">
              <input id="no-signal" type="checkbox" role="switch" autocomplete="off" /> No signal
            </label>
          </li>
          <li>
            <h2>Log a skill</h2>
            <p>Tap <b>+</b>, pick a skill, choose <b>Performed</b>, and <b>Submit for sign-off</b>.</p>
          </li>
          <li>
            <h2>Be the preceptor</h2>
            <p>
              Tap <b>Sign off</b>, then <b>Hand over</b>. Choose <b id="preceptor-name"></b>, type the PIN
              <code id="preceptor-pin"></code>, draw a signature and approve.
            </p>
          </li>
          <li>
            <h2>Switch the signal back</h2>
            <p>
              The app syncs and the server checks the PIN. The entry turns <b>Verified</b> and counts in
              <b>Skills</b>.
            </p>
          </li>
        </ol>
        <details class="more">
          <summary>Then try a signer who has no PIN</summary>
          <ol class="steps">
            <li>
              <h2>Be a guest</h2>
              <p>
                Log another skill and hand it over. Choose <b>Someone else</b>, give a name and
                <code id="guest-email">jo@example.org</code>, and sign.
              </p>
            </li>
            <li>
              <h2>Approve the address, once</h2>
              <p>Sign in as <b>Cora Demo</b>, open <b>Guest signers</b>, tick the address and approve it.</p>
            </li>
            <li>
              <h2>Confirm from the mail</h2>
              <p>
                Open the guest's mail on this page, follow its link and confirm. After <b>Sync now</b> in the
                phone's Profile, the entry is <b>Verified</b>.
              </p>
            </li>
          </ol>
        </details>
      </section>

      <section class="phone" aria-label="The student's phone">
        <div class="status-bar">
          <span>Web preview</span>
          <span class="reception">
            <span id="reception">Online</span>
            <svg viewBox="0 0 18 12" aria-hidden="true">
              <path d="M1.5 10.5v-2M6.5 10.5v-4M11.5 10.5v-6.5M16.5 10.5v-9" />
            </svg>
          </span>
        </div>
        <iframe id="app" title="Practicum Logbook app" src="/app/"></iframe>
      </section>

      <div class="side">
        <section class="card">
          <h2>Students <span class="muted">on the phone</span></h2>
          <ul id="students"></ul>
          <h2>
            Staff <span class="muted">on the <a href="/site/" target="_blank">staff site</a></span>
          </h2>
          <ul id="staff"></ul>
        </section>
        <section class="card inbox">
          <h2>Mail <span class="muted">stays on this computer</span></h2>
          <ul id="mails" tabindex="0" aria-label="Mail"></ul>
          <p id="inbox-note" class="muted"></p>
        </section>
      </div>
    </main>

    <template id="account">
      <li class="account">
        <div>
          <p><b data-field="name"></b> <code data-field="pin"></code></p>
          <p class="muted" data-field="about"></p>
          <p class="muted" data-field="email"></p>
        </div>
        <button type="button">Sign in</button>
      </li>
    </template>

    <template id="mail">
      <li>
        <details>
          <summary>
            <span><b data-field="subject"></b><span class="muted" data-field="to"></span></span>
            <code data-field="code"></code>
          </summary>
          <p class="mail-text"></p>
        </details>
      </li>
    </template>
  </body>
</html>
