.message-screen {
  --size: 220px;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  height: 100%;
  padding: 0 220px;
  color: rgb(var(--text-subtle));
  font-size: 44px;
  text-align: center;
  text-wrap: balance;
}

.message-screen .label {
  color: rgb(var(--highlight));
  font-size: 36px;
  letter-spacing: 0.3em;
}

.message-screen h1 {
  margin-bottom: 16px;
  color: rgb(var(--text));
  font-size: 168px;
}

.message-artwork {
  position: relative;
  margin-bottom: 96px;
}

.message-screen[data-pending='true'] .message-artwork::before,
.message-screen[data-pending='true'] .message-artwork::after {
  position: absolute;
  inset: 0;
  border: 3px solid rgb(var(--action-text));
  border-radius: 30%;
  content: '';
  animation: ripple 3s infinite ease-out;
}

.message-screen[data-pending='true'] .message-artwork::after {
  animation-delay: -1.5s;
}

/* The outline extends the tint over a window that is not 16:9. */
.reconnecting {
  position: absolute;
  inset: 0;
  z-index: 2;
  display: flex;
  align-items: flex-end;
  justify-content: center;
  padding-bottom: 28px;
  outline: 2000px solid rgb(var(--background) / 0.5);
  background: rgb(var(--background) / 0.5);
  animation: fade-in 0.4s;
}

.reconnecting p {
  display: flex;
  align-items: center;
  gap: 20px;
  padding: 20px 44px;
  border-radius: 99px;
  background: rgb(var(--highlight));
  color: rgb(var(--on-highlight));
  font-size: 40px;
  font-weight: 700;
}

.reconnecting .lucide,
.display-controls .lucide {
  width: 1.2em;
  height: 1.2em;
}

/* Outside the stage, so that the buttons keep their size in a small window. */
.display-controls {
  position: fixed;
  right: 1.5em;
  bottom: 1em;
  display: flex;
  gap: 0.6em;
  font-size: max(15px, 1.1vw);
  transition: opacity 0.4s;
}

.display-controls[data-idle='true'] {
  opacity: 0;
}

.display-controls button {
  display: flex;
  align-items: center;
  gap: 0.5em;
  height: 3em;
  padding: 0 1.2em;
  border: 1px solid rgb(var(--border-active));
  border-radius: 99px;
  background: rgb(var(--surface-raised));
  color: inherit;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

.display-controls button[aria-checked='true'] {
  background: rgb(var(--action));
}

/* The buttons would cover the phone's preview. */
@media (max-height: 280px) {
  .display-controls {
    display: none;
  }
}
