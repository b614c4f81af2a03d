.team-board {
  --size: 62px;
  display: grid;
  flex: none;
  grid-template: auto minmax(0, 1fr) / 100%;
  gap: 10px;
  width: 580px;
  font-size: 29px;
}

.team-board header {
  display: flex;
  justify-content: space-between;
  padding: 0 6px;
}

.team-board .label {
  font-size: 22px;
}

.team-board ul {
  display: grid;
  grid-auto-rows: minmax(0, 1fr);
  gap: 12px;
  animation: fade-in 0.5s;
}

.team-row {
  display: grid;
  grid-template:
    'shield name budget budget'
    'shield bar bar squad'
    / auto minmax(0, 1fr) max-content max-content;
  align-content: center;
  align-items: center;
  column-gap: 0.5em;
  padding: 0 0.75em;
  border: 2px solid rgb(var(--border));
  border-radius: 22px;
  background: rgb(var(--surface));
  line-height: 1.25;
}

.team-row[aria-current='true'] {
  border-color: rgb(var(--accent));
  background:
    linear-gradient(90deg, rgb(var(--accent) / 0.26), rgb(var(--accent) / 0.08)),
    rgb(var(--surface));
  box-shadow: 0 0 32px rgb(var(--accent) / 0.25);
}

.team-row .shield {
  grid-area: shield;
}

/* The padding keeps descenders and vowel signs inside the clipped box. */
.team-name {
  grid-area: name;
  margin: -0.2em 0;
  padding: 0.2em 0;
  font-weight: 600;
}

.team-budget {
  grid-area: budget;
  font-size: 1.45em;
  line-height: 1.1;
  text-align: right;
}

.team-squad {
  grid-area: squad;
  color: rgb(var(--text-subtle));
  font-size: 0.86em;
  text-align: right;
}

.team-bar {
  grid-area: bar;
  height: 0.32em;
  overflow: hidden;
  border-radius: 9px;
  background: rgb(var(--text) / 0.1);
}

.team-bar::before {
  display: block;
  width: calc(var(--fraction) * 100%);
  height: 100%;
  border-radius: inherit;
  background: rgb(var(--accent));
  content: '';
  transition: width 0.6s;
}

.team-board[data-density='spacious'] {
  --size: 104px;
  font-size: 36px;
}

.team-board[data-density='spacious'] .team-row,
.team-board[data-density='two-columns'] .team-row {
  grid-template:
    'shield name name'
    'shield budget squad'
    'shield bar bar'
    / auto minmax(0, 1fr) max-content;
}

.team-board[data-density='spacious'] .team-budget {
  margin-bottom: 8px;
  font-size: 1.9em;
  text-align: left;
}

.team-board[data-density='compact'] {
  --size: 48px;
  font-size: 26px;
}

.team-board[data-density='compact'] ul,
.team-board[data-density='two-columns'] ul {
  gap: 6px 10px;
}

.team-board[data-density='compact'] .team-row {
  grid-template:
    'shield name budget squad'
    'shield bar budget squad'
    / auto minmax(0, 1fr) minmax(3.9em, max-content) minmax(2.4em, max-content);
  row-gap: 4px;
  border-radius: 18px;
}

.team-board[data-density='two-columns'] {
  --size: 46px;
  width: 720px;
}

.team-board[data-density='two-columns'] ul {
  grid-template-columns: 1fr 1fr;
  font-size: min(28px, 460px / var(--team-count));
}

.team-board[data-density='two-columns'] .team-row {
  position: relative;
  padding: 0 14px 3px 10px;
  overflow: hidden;
  border-radius: 12px;
  line-height: 1.15;
}

.team-board[data-density='two-columns'] .team-budget {
  font-size: 1.25em;
  line-height: 1;
  text-align: left;
}

.team-board[data-density='two-columns'] .team-bar {
  position: absolute;
  inset: auto 0 0;
  grid-area: auto;
  height: 5px;
}
