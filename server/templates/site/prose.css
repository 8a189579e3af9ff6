.prose {
  width: min(100% - 2 * var(--gutter), 64rem);
  margin-inline: auto;
  padding-block: clamp(2.5rem, 6vw, 5rem) clamp(3.5rem, 8vw, 6.5rem);
}
.prose:empty {
  display: none;
}
.prose > * {
  max-width: 43rem;
}
.classic .prose > * {
  margin-inline: auto;
}
.modern .prose > :is(.table, blockquote, hr) {
  max-width: none;
}
.prose > * + *,
.prose blockquote > * + * {
  margin-top: 1.25rem;
}
.prose h2 {
  font-size: clamp(1.7rem, 1.35rem + 1.5vw, 2.4rem);
}
.prose h3 {
  font-size: 1.35em;
}
.prose :is(h4, h5, h6) {
  font-size: 1.1em;
}
.prose > * + h2 {
  margin-top: 1.7em;
}
.prose > * + :is(h3, h4) {
  margin-top: 1.5em;
}
.prose > :is(h3, h4) + p {
  margin-top: 0.5rem;
}
.prose :is(ul, ol) {
  padding-left: 1.4em;
}
.prose li {
  margin-top: 0.4em;
  padding-left: 0.3em;
}
.prose li::marker {
  color: var(--accent-text);
  font-weight: 700;
}
.prose img {
  border-radius: var(--radius);
  vertical-align: middle;
}
.prose hr {
  margin-block: 3rem;
  border: 0;
  border-top: 1px solid var(--border);
}
.prose :is(code, pre) {
  border-radius: var(--radius);
  background: var(--tint);
  font:
    0.95rem / 1.6 ui-monospace,
    Menlo,
    Consolas,
    monospace;
}
.prose :not(pre) > code {
  padding: 0.15em 0.4em;
}
.prose pre {
  padding: 1rem 1.25rem;
  overflow-x: auto;
}

.prose > blockquote {
  margin-block: 2.75rem;
}
.classic .prose > blockquote {
  padding-block: 2rem;
  border-block: 1px solid var(--border);
  color: var(--accent-text);
  font: italic 1.45em / 1.4 var(--heading-font);
  text-align: center;
  text-wrap: balance;
}
.modern .prose > blockquote {
  padding: clamp(1.25rem, 3vw, 2rem);
  border-radius: var(--radius);
  background: var(--tint);
  font-size: 1.12em;
  line-height: 1.55;
}

.table {
  overflow-x: auto;
}
.prose table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.92em;
  font-variant-numeric: tabular-nums;
  line-height: 1.4;
  overflow-wrap: normal;
}
.prose :is(th, td) {
  padding: 0.85rem 0;
  border-bottom: 1px solid var(--border);
}
.prose :is(th, td) + * {
  padding-left: 1rem;
}
.prose :is(th, dt) {
  color: var(--accent-text);
  font-size: 0.78rem;
  font-weight: 700;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
.prose th {
  border-bottom: 2px solid var(--accent);
}
.prose th:not([align]) {
  text-align: start;
}
.prose dl {
  display: flex;
  flex-wrap: wrap;
  gap: 0.75rem;
}
.prose dl > div {
  flex: 1 1 max(10rem, 40%);
  padding: clamp(1rem, 2.5vw, 1.5rem);
  border: 1px solid var(--border);
  border-radius: var(--radius);
}
.prose dd {
  font: var(--heading-weight) clamp(1.25rem, 1rem + 1vw, 1.75rem) / 1.25 var(--heading-font);
}

.prose .gallery {
  display: flex;
  flex-wrap: wrap;
  justify-content: var(--hero-alignment);
  gap: clamp(0.75rem, 1.5vw, 1.25rem);
  max-width: none;
  margin-block: clamp(2rem, 4vw, 3.25rem);
}
.gallery > :not(:only-child) {
  flex: 1 1 17rem;
  min-width: 0;
  aspect-ratio: 4 / 3;
  max-height: 30rem;
  object-fit: cover;
}
.gallery > img:only-child {
  max-height: 44rem;
  object-fit: contain;
}
.modern .gallery > img:only-child {
  object-position: left;
}
.gallery:empty,
:is(.gallery, .actions) br {
  display: none;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 0.75rem;
}
.prose > .actions {
  margin-top: 1.9rem;
}
.actions a {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 3.1rem;
  padding: 0.5rem 1.5rem;
  border: 1px solid var(--accent);
  border-radius: var(--radius);
  outline-color: var(--text);
  background: var(--accent);
  color: var(--on-accent);
  font-size: 1rem;
  font-weight: 600;
  line-height: 1.3;
  text-decoration: none;
  white-space: pre-wrap;
}
.actions a ~ a {
  border-color: currentColor;
  background: none;
  color: var(--accent-text);
}
.actions a:is(:hover, :active) {
  text-decoration: underline;
}
@media (max-width: 30rem) {
  .actions a {
    flex-grow: 1;
  }
}

.prose > :first-child {
  margin-top: 0;
}
.prose > :last-child {
  margin-bottom: 0;
}
