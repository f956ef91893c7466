.tile {
  display: grid;
  place-items: center;
  flex: none;
  width: 2.5rem;
  height: 2.5rem;
  border-radius: 0.75rem;
  color: #ffffff;
}
.page-header .tile {
  width: 3.5rem;
  height: 3.5rem;
  border-radius: 1.125rem;
}
.page-header .tile .icon {
  width: 1.875rem;
  height: 1.875rem;
}
.avatar {
  border-radius: 50%;
  background: var(--surface-variant);
  color: var(--text);
  font: 600 1.125rem var(--display-font);
}

/* Each tone sets the two colours that badges, notices and status icons use. */
.success,
.message {
  --tone: var(--success);
  --tone-container: var(--success-container);
}
.error {
  --tone: var(--error);
  --tone-container: var(--error-container);
}
.warning {
  --tone: var(--primary);
  --tone-container: var(--primary-container);
}
.info {
  --tone: var(--secondary);
  --tone-container: var(--secondary-container);
}
.badge,
.notice,
.status-icon {
  background: var(--tone-container, var(--surface-variant));
  color: var(--tone, var(--text-muted));
}
.badge {
  display: inline-block;
  padding: 0.25rem 0.75rem;
  border-radius: 1rem;
  font-size: 0.875rem;
  font-weight: 600;
}
.notice {
  display: flex;
  gap: 0.625rem;
  padding: 0.875rem 1rem;
  border-radius: 1rem;
  font-weight: 600;
}
.card.status {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 0.75rem;
  padding-block: 3.5rem;
  text-align: center;
}
.status-icon {
  display: grid;
  place-items: center;
  width: 4.5rem;
  height: 4.5rem;
  border-radius: 50%;
}
.status-icon .icon {
  width: 2.25rem;
  height: 2.25rem;
}

.rows {
  padding: 0;
  list-style: none;
}
.rows.card {
  padding: 0.5rem 1.5rem;
}
.rows li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5rem 0.75rem;
  padding-block: 0.875rem;
}
.rows li + li,
tbody tr {
  border-top: 1px solid var(--outline);
}
h2 + .rows li:last-child {
  padding-bottom: 0;
}
.row-link {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  min-height: 2.75rem;
  color: inherit;
  font-weight: 600;
  text-decoration: none;
}
.row-link > span {
  min-width: 0;
}
.row-link .muted {
  display: block;
}

.card.table-card {
  padding-block: 0.5rem;
  overflow-x: auto;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 0.625rem 1rem 0.625rem 0;
  text-align: left;
}
thead th,
.eyebrow {
  color: var(--text-muted);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
td .badge,
.numeric {
  white-space: nowrap;
  font-variant-numeric: tabular-nums;
}
.problems th:first-child {
  width: 10%;
}
.problems th:last-child {
  width: 70%;
}
.problems td:last-child {
  overflow-wrap: anywhere;
}
del {
  color: var(--error);
}
ins {
  color: var(--success);
  font-weight: 600;
  text-decoration: none;
}

.statistics {
  display: flex;
  flex-wrap: wrap;
  gap: 1rem;
  margin-right: 0.75rem;
}
.statistics div {
  display: flex;
  flex-direction: column-reverse;
  min-width: 2.75rem;
}
.statistics dt {
  color: var(--text-muted);
  font-size: 0.875rem;
}
.statistics dd {
  font: 600 1.375rem/1.2 var(--display-font);
}
.statistics.large {
  margin: 0;
}
.statistics.large div {
  flex: 1 1 8rem;
}
.statistics.large dd {
  font-size: 2.25rem;
}

.card.lesson {
  display: grid;
  grid-template-columns: minmax(0, 2fr) minmax(0, 3fr);
  gap: 1.5rem;
  padding: 1rem;
}
.lesson-card {
  display: flex;
  flex-direction: column;
  gap: 0.375rem;
  padding: 1.25rem;
  border-radius: 1rem;
  background: var(--lesson-card);
  color-scheme: light;
  color: var(--text);
}
.lesson-card .eyebrow {
  color: var(--primary);
}
.lesson-card h2 {
  font-size: 1.75rem;
}
.lesson-card hr {
  margin-block: 0.375rem;
  border: 0;
  border-top: 1px solid var(--outline);
}
.subject,
.prompt {
  white-space: pre-wrap;
}
.code .subject {
  font-family: var(--code-font);
}
.questions {
  display: flex;
  flex-direction: column;
  gap: 1rem;
  padding: 0.5rem 0;
  list-style: none;
}
.answers {
  display: flex;
  flex-wrap: wrap;
  gap: 0.375rem;
  margin-top: 0.375rem;
}

@media (max-width: 52rem) {
  .rows.card {
    padding-inline: 1rem;
  }
  .rows div.grow {
    flex-basis: 14rem;
  }
  .rows .statistics {
    width: 100%;
  }
  .card.lesson {
    grid-template-columns: minmax(0, 1fr);
    gap: 0.5rem;
  }
}
