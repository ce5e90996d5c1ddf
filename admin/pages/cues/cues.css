/* The cue editor: the video on one side, the ayahs on the other. */
.panel.cue-bar {
  padding-block: 10px;
}
.cue-bar > .grow {
  flex-basis: 20rem;
}
.marker {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 26rem), 1fr));
  align-items: start;
  gap: 16px;
}
.marker video {
  max-height: 40vh;
}
.marking > .primary {
  flex: 1 1 10rem;
  min-height: 52px;
  font-size: 1.0625rem;
}
.transport {
  justify-content: space-between;
}
.transport .pills label {
  padding-inline: 14px;
}
kbd {
  display: inline-block;
  min-width: 1.8em;
  padding: 0 6px;
  border: 1px solid var(--inkSoft);
  border-bottom-width: 2px;
  border-radius: 6px;
  color: var(--ink);
  font: inherit;
  text-align: center;
}

.panel.ayahs {
  position: relative;
  max-height: max(24rem, 100dvh - 21rem);
  padding: 8px;
  overflow-y: auto;
}
.ayah {
  padding: 8px 10px 0;
  border: 2px solid transparent;
  border-bottom-color: var(--tint);
}
.ayah.showing,
.ayah.next {
  border-radius: 14px;
}
.ayah.showing {
  background: var(--tint);
}
.ayah.next {
  border-color: var(--accent);
}
.ayah-number {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  cursor: pointer;
}
.row.ayah-tools {
  gap: 4px;
  margin-inline-start: auto;
}
.ayah-tools .button {
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.06em;
}

.written {
  display: block;
  font-weight: 600;
}
.cue-table {
  max-height: 42vh;
  overflow: auto;
  border: 1px solid var(--frame);
  border-radius: 12px;
}
.cue-table table {
  width: 100%;
  border-collapse: collapse;
}
.cue-table :is(th, td) {
  padding: 4px 10px;
  border-bottom: 1px solid var(--tint);
  text-align: start;
}
.cue-table :is(th, td):not(:last-child) {
  white-space: nowrap;
}
.cue-table td.quran {
  width: 100%;
  min-width: 12em;
  font-size: 1.125rem;
}
