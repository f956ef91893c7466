.top-bar {
  background: var(--surface);
  border-bottom: 1px solid var(--outline);
}
.top-bar-content,
.page {
  max-width: 72rem;
  margin-inline: auto;
  padding-inline: 1rem;
}
.top-bar-content {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5rem 2rem;
  padding-block: 0.75rem;
}
.top-bar nav {
  display: flex;
  flex: 1;
  gap: 0.25rem;
}
.brand {
  display: flex;
  align-items: center;
  gap: 0.625rem;
  color: inherit;
  font: 600 1.375rem var(--display-font);
  text-decoration: none;
}
.brand span {
  font:
    400 1rem Figtree,
    sans-serif;
  opacity: 0.8;
}

.page,
.stack {
  display: flex;
  flex-direction: column;
  gap: 1rem;
  min-width: 0;
}
.page {
  padding-block: 1.5rem 4rem;
}
.page-header,
.filters {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.75rem 1rem;
}
.page > .page-header {
  margin-bottom: 0.5rem;
}
.filters {
  align-items: end;
}
.grow {
  flex: 1 1 9rem;
  min-width: 0;
}
.narrow {
  max-width: 34rem;
}
.columns {
  display: grid;
  grid-template-columns: minmax(0, 5fr) minmax(0, 3fr);
  align-items: start;
  gap: 1rem;
}
.columns.equal {
  grid-template-columns: repeat(2, minmax(0, 1fr));
}
.card {
  padding: 1.5rem;
  border-radius: 1.5rem;
  background: var(--surface);
  box-shadow: 0 1px 3px rgb(28 27 46 / 8%);
}

.scene-layout {
  display: grid;
  grid-template-columns: 1fr 1fr;
  min-height: 100dvh;
}
.scene {
  padding: 2.5rem;
  background: #141743 url("../scene.svg") center bottom / cover;
  color: #ffffff;
}
.scene p {
  max-width: 24rem;
  margin-top: 12vh;
  font: 600 2.5rem/1.15 var(--display-font);
}
.scene-layout main {
  width: min(26rem, 100%);
  margin: auto;
  padding: 2rem 1rem;
}

@media (max-width: 52rem) {
  .columns,
  .columns.equal,
  .scene-layout {
    grid-template-columns: minmax(0, 1fr);
  }
  .top-bar-content {
    justify-content: space-between;
    column-gap: 0;
  }
  .top-bar nav {
    flex-basis: 100%;
    order: 1;
    justify-content: space-between;
  }
  .card {
    padding: 1.25rem 1rem;
  }
  .scene-layout {
    grid-template-rows: 14rem 1fr;
  }
  .scene {
    padding: 1rem;
    background-position: center 75%;
  }
  .scene p {
    display: none;
  }
  .scene-layout main {
    margin-top: 0;
  }
}
