/* Each use sets --size. */
.tile,
.shield {
  position: relative;
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
  width: var(--size);
  height: var(--size);
}

.tile {
  overflow: hidden;
  border-radius: 28%;
  background: linear-gradient(145deg, rgb(var(--action-light)), rgb(var(--action-deep)));
  box-shadow: 0 0 calc(var(--size) * 0.35) rgb(var(--action) / 0.4);
  fill: rgb(var(--text));
}

.tile .lucide {
  width: 54%;
  height: 54%;
}

.brand-mark {
  color: rgb(var(--highlight));
}

.shield {
  fill: rgb(var(--background));
}

.shield-outline {
  fill: rgb(var(--accent));
}

.initials {
  text-anchor: middle;
}

.tile > *,
.shield > * {
  width: 100%;
  height: 100%;
}

.stored-image {
  position: absolute;
  background: rgb(var(--text));
  object-fit: cover;
}

.shield .stored-image {
  top: 12%;
  width: 70%;
  height: 70%;
  border-radius: 50%;
}
