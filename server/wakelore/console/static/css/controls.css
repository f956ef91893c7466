.button,
.top-bar nav a,
.segments a {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 0.5rem;
  min-height: 3rem;
  padding-inline: 1rem;
  border: 0;
  border-radius: 2rem;
  background: none;
  color: var(--text-muted);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}
:is(.button, .top-bar nav a, .segments a):hover {
  box-shadow: inset 0 0 0 3rem color-mix(in srgb, currentColor 10%, transparent);
}
:is(.button, .top-bar nav a, .segments a):active {
  box-shadow: inset 0 0 0 3rem color-mix(in srgb, currentColor 22%, transparent);
}
.button.primary {
  min-height: 3.5rem;
  padding-inline: 1.75rem;
  background: var(--primary);
  color: var(--on-primary);
}
.button.tonal,
:is(.top-bar nav, .segments) a[aria-current] {
  background: var(--secondary-container);
  color: var(--secondary);
}
.button.quiet {
  padding-inline: 0.75rem;
  color: var(--primary);
}
.segments {
  display: flex;
  flex-wrap: wrap;
  border-radius: 2rem;
  background: var(--surface-variant);
}
.back-link {
  display: flex;
  align-items: center;
  align-self: start;
  gap: 0.375rem;
  min-height: 3rem;
  margin-block: -0.75rem;
  color: var(--text-muted);
  font-weight: 600;
  text-decoration: none;
}
.back-link:hover,
.row-link:hover {
  color: var(--primary);
}
.pagination {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 1rem;
}

.field {
  display: flex;
  flex-direction: column;
  gap: 0.25rem;
}
.field label {
  font-size: 0.875rem;
  font-weight: 600;
}
.field :is(input, select) {
  width: 100%;
  min-height: 3rem;
  padding-inline: 0.875rem;
  border: 1px solid color-mix(in srgb, var(--text-muted) 70%, transparent);
  border-radius: 0.875rem;
  background: var(--surface);
  color: inherit;
  font: inherit;
}
.field select {
  appearance: none;
  padding-right: 2.5rem;
  background: conic-gradient(
      from -45deg at 50% 100%,
      currentColor 90deg,
      transparent 0
    )
    no-repeat right 1rem center / 0.75rem 0.375rem var(--surface);
}
.field input[type="file"] {
  padding: 0.75rem;
  border-style: dashed;
  background: var(--background);
  cursor: pointer;
}
.field ::file-selector-button {
  margin-right: 0.75rem;
  padding: 0.625rem 1rem;
  border: 0;
  border-radius: 2rem;
  background: var(--secondary-container);
  color: var(--secondary);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
.field [aria-invalid="true"] {
  border: 2px solid var(--error);
}
.field-error {
  color: var(--error);
  font-size: 0.875rem;
  font-weight: 600;
}

progress {
  width: min(26rem, 100%);
  height: 1.25rem;
  accent-color: var(--primary);
}
audio {
  width: 100%;
  height: 3rem;
}
