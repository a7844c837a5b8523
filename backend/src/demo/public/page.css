:root {
  --primary: #4f46e5;
  --primary-tint: #eef2ff;
  --primary-border: #c7d2fe;
  --primary-text: #3730a3;
  --page: #f9fafb;
  --card: #ffffff;
  --border: #e5e7eb;
  --text: #111827;
  --label: #374151;
  --muted: #6b7280;
  --warning: #92400e;
  --warning-tint: #fef3c7;
  --gap: 20px;
  --stage-height: clamp(600px, 100vh - 2 * var(--gap), 890px);
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--page);
  color: var(--text);
  font:
    15px/1.45 -apple-system,
    BlinkMacSystemFont,
    "Segoe UI",
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
}

main {
  display: grid;
  grid-template-columns: minmax(0, 400px) 410px minmax(0, 380px);
  gap: 36px;
  place-content: center;
  min-height: 100vh;
  padding: var(--gap) 32px;
}

h1 {
  margin: 16px 0 8px;
  font-size: 28px;
  line-height: 1.15;
  letter-spacing: -0.02em;
}

h2 {
  font-size: 16px;
}

h2 .muted {
  font-size: 13px;
  font-weight: 400;
}

a {
  color: var(--primary);
}

ul,
ol {
  padding: 0;
  list-style: none;
}

.muted {
  color: var(--muted);
}

.guide {
  align-self: center;
}

.brand {
  display: flex;
  gap: 10px;
  align-items: center;
  font-size: 16px;
  font-weight: 700;
}

.brand img {
  width: 32px;
}

.more > summary {
  margin-top: 8px;
  padding: 11px 0;
  color: var(--primary);
  font-weight: 600;
}

.more .steps {
  margin-top: 8px;
}

.steps {
  margin-top: 22px;
  counter-reset: step;
}

.steps li {
  position: relative;
  margin-left: 14px;
  padding: 0 0 16px 28px;
  border-left: 2px solid var(--primary-border);
  counter-increment: step;
}

.steps li:last-child {
  padding-bottom: 0;
  border-color: transparent;
}

.steps li::before {
  content: counter(step);
  position: absolute;
  top: -2px;
  left: -15px;
  width: 28px;
  border-radius: 50%;
  background: var(--primary-tint);
  box-shadow: inset 0 0 0 1px var(--primary-border);
  color: var(--primary-text);
  font-size: 13px;
  font-weight: 700;
  line-height: 28px;
  text-align: center;
}

.steps p {
  color: var(--label);
}

.steps b {
  white-space: nowrap;
}

.phone {
  display: flex;
  flex-direction: column;
  height: var(--stage-height);
  overflow: hidden;
  border: 10px solid var(--text);
  border-radius: 40px;
  background: var(--card);
  box-shadow: 0 20px 50px -20px rgb(55 48 163 / 45%);
}

.phone iframe {
  flex: 1;
  width: 100%;
  border: 0;
}

.side {
  display: flex;
  flex-direction: column;
  gap: 16px;
  height: var(--stage-height);
}

@media (width < 1140px) {
  main {
    grid-template-columns: minmax(0, 460px) 410px;
  }

  .phone {
    position: sticky;
    top: var(--gap);
    grid-area: 1 / 2 / span 2;
  }

  .side {
    height: auto;
  }

  #mails {
    max-height: 360px;
  }
}

@media (width < 800px) {
  main {
    grid-template-columns: minmax(0, 410px);
    gap: 24px;
    padding-inline: 16px;
  }

  .phone {
    position: static;
    grid-area: auto;
    margin-inline: -16px;
    border-width: 4px;
    border-radius: 28px;
  }
}

/* The guide grows past the window when its further steps are open. */
@media (width >= 1140px) {
  .phone,
  .side {
    position: sticky;
    top: var(--gap);
  }
}
