@font-face {
  font-family: 'Barlow Condensed';
  font-weight: 700;
  src: url('../../src/assets/fonts/BarlowCondensed-Bold.ttf');
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  padding: 0;
}

html,
body {
  height: 100%;
  overflow: hidden;
}

body {
  --accent: var(--action);
  background:
    radial-gradient(ellipse 62% 85% at 28% 32%, rgb(var(--action-deep) / 0.72), transparent),
    radial-gradient(ellipse 40% 45% at 100% 100%, rgb(var(--action-deep) / 0.25), transparent),
    rgb(var(--background));
  color: rgb(var(--text));
  font-family: system-ui, sans-serif;
  -webkit-text-size-adjust: none;
}

ul {
  list-style: none;
}

.stage {
  position: fixed;
  top: 50%;
  left: 50%;
}

.display-text,
.amount,
.initials {
  font-family: 'Barlow Condensed', system-ui, sans-serif;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
}

.display-text {
  text-transform: uppercase;
}

.amount {
  flex: none;
  white-space: nowrap;
}

.label {
  color: rgb(var(--text-subtle));
  font-size: 26px;
  font-weight: 700;
  letter-spacing: 0.1em;
  text-transform: uppercase;
  white-space: nowrap;
}

.single-line {
  overflow: hidden;
  text-align: left;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.fitted-text {
  display: flex;
  align-items: center;
  line-height: 1;
  text-align: left;
}

.badge {
  --accent: var(--action-text);
  padding: 0.42em 0.85em;
  border-radius: 99px;
  background: rgb(var(--accent) / 0.17);
  color: rgb(var(--accent));
  font-size: 30px;
  font-weight: 700;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}
