:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

button {
  flex: none;
  min-height: 44px;
  padding: 0 14px;
  border: 1px solid var(--primary-border);
  border-radius: 12px;
  background: var(--card);
  color: var(--primary);
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}

button:hover {
  background: var(--primary-tint);
}

button:active,
button:disabled {
  opacity: 0.7;
}

button.primary {
  margin-top: 6px;
  padding: 0 20px;
  border: 0;
  background: var(--primary);
  color: var(--card);
}

button.primary:hover {
  background: var(--primary-text);
}

code,
.badge {
  padding: 2px 8px;
  border-radius: 8px;
  background: var(--primary-tint);
  color: var(--primary-text);
  font-size: 13px;
  font-weight: 700;
  white-space: nowrap;
}

code {
  font-family: ui-monospace, monospace;
  user-select: all;
}

code:empty {
  display: none;
}

#notice:not(:empty) {
  margin-top: 8px;
  padding: 8px 12px;
  border-radius: 10px;
  background: var(--warning-tint);
  color: var(--warning);
}

.switch {
  display: inline-flex;
  gap: 10px;
  align-items: center;
  min-height: 44px;
  font-weight: 600;
  cursor: pointer;
}

.switch input {
  width: 52px;
  height: 30px;
  border-radius: 15px;
  background: radial-gradient(circle, var(--card) 11px, transparent 12px) left / 30px no-repeat var(--muted);
  transition: background 0.15s;
  appearance: none;
  cursor: inherit;
}

.switch input:checked {
  background-color: var(--primary);
  background-position: right;
}

.status-bar,
.reception {
  display: flex;
  gap: 6px;
  align-items: center;
  justify-content: space-between;
}

.status-bar {
  padding: 7px 24px 5px;
  color: var(--label);
  font-size: 12px;
  font-weight: 700;
}

.status-bar svg {
  width: 17px;
  stroke: currentcolor;
  stroke-width: 3;
  stroke-linecap: round;
}

main:has(#no-signal:checked) .status-bar {
  background: var(--warning-tint);
  color: var(--warning);
}

main:has(#no-signal:checked) .status-bar svg {
  opacity: 0.25;
}

.card {
  padding: 14px 16px 8px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}

.card ul + h2 {
  margin-top: 6px;
}

.card li {
  font-size: 13px;
  overflow-wrap: anywhere;
}

.card li + li {
  border-top: 1px solid var(--border);
}

.account,
summary {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
  padding: 7px 0;
}

.account {
  line-height: 1.35;
}

.account b {
  font-size: 14px;
}

.inbox {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 130px;
}

#mails {
  overflow-y: auto;
}

#inbox-note:not(:empty) {
  padding: 8px 0;
  font-size: 13px;
}

summary {
  cursor: pointer;
}

summary b {
  display: block;
}

.mail-text {
  padding-bottom: 10px;
  color: var(--label);
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
