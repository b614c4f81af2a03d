.lot-stage {
  display: grid;
  flex: 1;
  grid-template: 288px minmax(0, 1fr) / 100%;
  gap: 40px;
  padding-top: 12px;
}

.lot-heading {
  --size: 288px;
  display: flex;
  align-items: center;
  gap: 44px;
  animation: slide-up 0.5s;
}

.lot-heading[data-format='number'] svg {
  transform: scale(1.5);
}

.lot-heading-text {
  flex: 1;
}

.lot-name {
  max-height: 204px;
  font-size: 156px;
}

.lot-details {
  display: flex;
  align-items: center;
  gap: 28px;
  margin-top: 18px;
  color: rgb(var(--text-subtle));
  font-size: 40px;
}

.lot-details :not(.badge) {
  flex: none;
}

.panel {
  display: flex;
  align-items: center;
  gap: 32px;
  padding: 0 52px;
  border: 2px solid rgb(var(--accent) / 0.55);
  border-radius: 48px;
  background:
    radial-gradient(ellipse 75% 110% at 10% 0, rgb(var(--accent) / 0.24), transparent),
    rgb(var(--surface-raised));
}

.price {
  flex: 1;
}

.price header {
  display: flex;
  align-items: baseline;
  gap: 20px;
}

.price .label {
  flex: none;
  font-size: 30px;
}

.price-note {
  padding-left: 20px;
  border-left: 2px solid rgb(var(--text) / 0.2);
  color: rgb(var(--text-subtle));
  font-size: 30px;
}

.price-amount {
  height: 260px;
  color: rgb(var(--highlight));
  font-size: 250px;
  animation: slide-up 0.3s;
}

.price-team {
  --size: 80px;
  display: flex;
  align-items: center;
  gap: 20px;
  margin-top: 6px;
  font-size: 70px;
}

.price-team .fitted-text {
  flex: 1;
  height: 88px;
}

.price-panel[data-has-team='false'] .price-amount {
  color: rgb(var(--text));
}

.price-panel[data-has-team='false'] .price-team {
  color: rgb(var(--text-subtle));
}

.countdown {
  --accent: var(--action-text);
  display: grid;
  flex: none;
  grid-template: 290px 56px / 320px;
  place-items: center;
  gap: 12px;
  padding-top: 24px;
}

.countdown[data-tone='urgent'] {
  --accent: var(--danger);
}

.countdown[data-tone='stopped'] {
  --accent: var(--highlight);
}

.countdown-ring,
.countdown-value {
  grid-area: 1 / 1;
}

.countdown-ring {
  height: 100%;
  transform: rotate(-90deg);
  fill: rgb(var(--background) / 0.6);
  stroke: rgb(var(--text) / 0.12);
  stroke-width: 8;
}

.countdown-arc {
  fill: none;
  stroke: rgb(var(--accent));
  stroke-dasharray: 1 2;
  stroke-linecap: round;
  transition: stroke-dashoffset 0.15s linear;
}

.countdown-value {
  z-index: 1;
  display: flex;
  font-size: 140px;
}

.countdown-value small {
  font-size: 92px;
}

.countdown-value .lucide {
  width: 112px;
  height: 112px;
  color: rgb(var(--accent));
}

.countdown-caption {
  color: rgb(var(--accent));
  font-size: 39px;
  white-space: nowrap;
}

.result {
  position: relative;
  flex: none;
}

.result[data-status='unsold'] {
  --accent: var(--text-subtle);
}

.stamp {
  display: block;
  padding: 0 32px 10px;
  transform: rotate(-9deg);
  border: 10px solid;
  border-radius: 30px;
  background: rgb(var(--background) / 0.55);
  box-shadow: 0 0 70px rgb(var(--accent) / 0.35);
  color: rgb(var(--accent));
  font-size: 132px;
  letter-spacing: 0.04em;
  line-height: 1.1;
  animation: stamp 0.45s cubic-bezier(0.3, 1.3, 0.5, 1);
}

.burst i {
  position: absolute;
  top: 50%;
  left: 50%;
  z-index: 1;
  width: 38px;
  height: 13px;
  border-radius: 7px;
  opacity: 0;
  background: rgb(var(--accent));
  animation: burst 1.6s 0.2s cubic-bezier(0.1, 0.7, 0.3, 1);
}

.burst i:nth-child(3n) {
  width: 16px;
  height: 16px;
  background: rgb(var(--highlight));
}

.lot-counts > div {
  flex: 1;
  text-align: center;
}

.lot-counts .label {
  font-size: 34px;
}

.lot-counts .amount {
  font-size: 150px;
}

.lot-counts > :first-child .amount {
  color: rgb(var(--highlight));
}
