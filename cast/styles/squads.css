.squads {
  --size: 2.5em;
  display: grid;
  grid-template:
    repeat(var(--row-count), minmax(0, calc(5em + var(--line-count) * 3em))) /
    repeat(var(--column-count), minmax(0, 1fr));
  align-content: center;
  gap: 0.7em;
  font-size: 26px;
  animation: fade-in 0.6s;
}

.squads[data-row-count='1'] {
  font-size: 30px;
}

.squads[data-row-count='4'] {
  font-size: 24px;
}

.squad-card {
  display: grid;
  grid-template: auto minmax(0, 1fr) / 100%;
  padding: 0.7em 0.8em 0.3em;
  border: 2px solid rgb(var(--accent) / 0.5);
  border-radius: 1em;
  background:
    radial-gradient(ellipse 110% 9em at 0 0, rgb(var(--accent) / 0.24), transparent),
    rgb(var(--surface));
}

.squad-card header {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  align-items: center;
  column-gap: 0.5em;
  padding-bottom: 0.5em;
}

.squad-card .shield {
  grid-row: span 2;
}

.squad-card h2 {
  font-size: 1.3em;
  line-height: 1.2;
}

.squad-card header p {
  color: rgb(var(--text-subtle));
  font-size: 0.85em;
}

.squad-card ul {
  display: grid;
  grid-template: repeat(var(--line-count), minmax(0, 3em)) / 100%;
}

.squad-card li {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 0.5em;
  border-top: 1px solid rgb(var(--text) / 0.1);
  font-weight: 500;
}

.squad-card .amount {
  color: rgb(var(--highlight));
  font-size: 1.2em;
}

.squad-empty {
  color: rgb(var(--text-subtle));
}
