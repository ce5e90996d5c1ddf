/* Buttons, fields, pills and dialogs. */
button,
input,
select,
textarea {
  font: inherit;
}
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: var(--target);
  min-height: var(--target);
  padding: 6px 16px;
  border: 1px solid var(--frame);
  border-radius: 24px;
  background: var(--paper);
  color: var(--accent);
  font-size: 0.9375rem;
  font-weight: 600;
  line-height: 1.4;
  text-decoration: none;
  cursor: pointer;
}
.button.icon-only {
  flex: none;
  padding: 0;
}
.button:hover {
  box-shadow: 0 0 0 2px var(--frame);
}
.button:active {
  scale: 0.97;
}
.button.primary {
  border-color: var(--accent);
  background: var(--base);
  color: var(--onColour);
}
.button.danger {
  border-color: transparent;
  background: var(--danger);
  color: var(--onDanger);
}
.button.onColour {
  border-color: transparent;
  background: var(--sheet);
  color: var(--onColour);
}
.button[aria-disabled] {
  opacity: 0.5;
  box-shadow: none;
  scale: 1;
  cursor: default;
}

.field {
  display: flex;
  flex-direction: column;
  gap: 4px;
  min-width: 0;
}
.field p {
  white-space: pre-line;
}
.field label {
  font-size: 0.875rem;
  font-weight: 600;
}
.field :is(input, select, textarea) {
  width: 100%;
  min-height: var(--target);
  padding: 8px 12px;
  border: 1px solid var(--inkSoft);
  border-radius: 10px;
  background: var(--paper);
  color: var(--ink);
  resize: vertical;
}
.field [aria-invalid='true'] {
  border: 2px solid var(--onDanger);
}
.check {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: var(--target);
  cursor: pointer;
}
.check input {
  flex: none;
  width: 24px;
  height: 24px;
  margin: 0;
  accent-color: var(--accent);
}

.pills {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.pills label {
  position: relative;
  display: inline-flex;
  align-items: center;
  gap: 6px;
  min-height: var(--target);
  padding: 6px 18px;
  border: 1px solid var(--frame);
  border-radius: 24px;
  background: var(--paper);
}
.pills input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  border-radius: inherit;
  appearance: none;
  cursor: pointer;
}
.pills label:has(:checked) {
  border-color: var(--accent);
  background: var(--base);
  color: var(--onColour);
  font-weight: 600;
}
@media (forced-colors: active) {
  .pills label:has(:checked) {
    border-width: 4px;
  }
}

progress {
  width: 100%;
  height: 12px;
  overflow: hidden;
  border: 1px solid var(--frame);
  border-radius: 6px;
  background: var(--tint);
  appearance: none;
}
progress::-webkit-progress-bar {
  background: var(--tint);
}
progress::-webkit-progress-value {
  background: var(--accent);
}
progress::-moz-progress-bar {
  background: var(--accent);
}

dialog {
  width: 42rem;
  max-width: calc(100vw - 16px);
  max-height: calc(100dvh - 16px);
  padding: clamp(12px, 3vw, 24px);
  border: 0;
  border-radius: 28px;
  background: var(--paper);
  color: var(--ink);
}
dialog::backdrop {
  background: rgb(0 0 0 / 45%);
}
