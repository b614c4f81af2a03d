.auction-screen {
  display: grid;
  grid-template: 72px minmax(0, 1fr) 92px / 100%;
  gap: 28px;
  height: 100%;
  padding: 44px 64px 20px;
  animation: fade-in 0.5s;
}

.stage-header {
  --size: 68px;
  display: flex;
  align-items: center;
  gap: 22px;
}

.auction-name {
  height: 72px;
  font-size: 58px;
}

.stage-header .badge {
  display: flex;
  flex: none;
  align-items: center;
  gap: 10px;
  font-size: 25px;
}

.badge[data-status='live'] {
  --accent: var(--danger);
}

.badge[data-status='live']::before {
  width: 13px;
  height: 13px;
  border-radius: 50%;
  background: currentColor;
  content: '';
  animation: pulse 1s infinite alternate;
}

.badge[data-status='paused'] {
  --accent: var(--highlight);
}

.badge[data-status='completed'] {
  --accent: var(--success);
}

.stage-header-detail {
  flex: none;
  margin-left: auto;
  color: rgb(var(--text-subtle));
  font-size: 32px;
}

.live-columns {
  display: flex;
  gap: 44px;
}

.sales-strip {
  --size: 48px;
  display: flex;
  align-items: center;
  gap: 40px;
  border-top: 2px solid rgb(var(--border));
  font-size: 30px;
}

.sales-strip .label {
  flex: none;
}

.sales-strip p {
  color: rgb(var(--text-subtle));
}

/* A sale that does not fit wraps out of sight. */
.sales-strip ul {
  display: flex;
  flex-wrap: wrap;
  gap: 0 48px;
  height: 64px;
  overflow: hidden;
}

.sales-strip li {
  display: flex;
  align-items: center;
  gap: 14px;
  max-width: 760px;
  height: 100%;
  font-weight: 600;
  animation: slide-up 0.5s;
}

.sales-strip .amount {
  color: rgb(var(--highlight));
  font-size: 40px;
}
