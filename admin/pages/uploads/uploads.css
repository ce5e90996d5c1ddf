/* The drop zone and the queue's cards. */
.row.drop-zone {
  gap: 12px 20px;
  padding: clamp(12px, 3vw, 28px);
  border: 2px dashed var(--accent);
  border-radius: 20px;
}
.drop-zone.over {
  background: var(--paper);
}
.drop-zone > .icon {
  font-size: 40px;
  color: var(--accent);
}
.stack.upload {
  gap: 12px;
}
