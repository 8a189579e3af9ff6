:root {
  --body-font: system-ui, -apple-system, 'Segoe UI', Roboto, 'Helvetica Neue', Arial, sans-serif;
  --gutter: clamp(1.25rem, 5vw, 3rem);
  --dark: #17191c;
  --tint: #f3f2ef;
  --border: #dedcd7;
  -webkit-text-size-adjust: 100%;
}
@supports (color: color-mix(in srgb, red, red)) {
  :root {
    --dark: color-mix(in srgb, var(--accent-text) 26%, #0b0d10);
    --tint: color-mix(in srgb, var(--accent) 6%, var(--background));
    --border: color-mix(in srgb, var(--text) 13%, var(--background));
  }
  .modern {
    --dark: color-mix(in srgb, var(--accent-text) 9%, #0d141f);
  }
}
.classic {
  --background: #fcf9f4;
  --text: #27211e;
  --muted: #59504a;
  --heading-font: 'Iowan Old Style', 'Palatino Linotype', Palatino, P052, Georgia, serif;
  --heading-weight: 400;
  --heading-spacing: -0.015em;
  --hero-alignment: center;
  --radius: 2px;
}
.modern {
  --background: #fff;
  --text: #141a22;
  --muted: #48525f;
  --heading-font: 'Avenir Next', 'Segoe UI', 'Helvetica Neue', Roboto, Arial, sans-serif;
  --heading-weight: 700;
  --heading-spacing: -0.03em;
  --hero-alignment: start;
  --radius: 10px;
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  background: var(--background);
  color: var(--text);
  font: clamp(1.0625rem, 1rem + 0.2vw, 1.15rem) / 1.7 var(--body-font);
  overflow-wrap: anywhere;
}
main {
  flex: 1;
}
h1,
h2,
h3,
h4,
.brand {
  font-family: var(--heading-font);
  font-weight: var(--heading-weight);
  letter-spacing: var(--heading-spacing);
  line-height: 1.12;
  text-wrap: balance;
}
h1 {
  max-width: 20ch;
  font-size: clamp(2.3rem, 1.5rem + 3.6vw, 4rem);
}
a {
  color: var(--accent-text);
  text-underline-offset: 0.2em;
}
img {
  max-width: 100%;
  height: auto;
}
nav ul {
  padding: 0;
  list-style: none;
}
:focus-visible {
  outline: 2px solid;
  outline-offset: 3px;
}
.container {
  width: min(100% - 2 * var(--gutter), 64rem);
  margin-inline: auto;
}
.lead {
  max-width: 38rem;
  margin-top: 1.1rem;
  color: var(--muted);
  font-size: 1.14em;
  line-height: 1.5;
  text-wrap: pretty;
}
.skip-link:not(:focus),
.wordmark + span {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}
.skip-link:focus {
  padding: 0.75rem var(--gutter);
}

.site-header {
  position: relative;
  z-index: 1;
  border-top: 4px solid var(--accent);
  border-bottom: 1px solid var(--border);
}
.site-header .container {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 0.25rem 1.25rem;
  padding-block: clamp(0.7rem, 1.6vw, 1.15rem);
}
.site-header a {
  color: inherit;
  text-decoration: none;
}
.site-header nav a:is(:hover, [aria-current]) {
  color: var(--accent-text);
}
.brand {
  display: flex;
  align-items: center;
  gap: 0.7rem;
  min-height: 2.75rem;
  font-size: clamp(1.2rem, 1.1rem + 0.5vw, 1.5rem);
}
.brand img {
  width: auto;
  max-width: min(14rem, 50vw);
  height: 2.75rem;
  object-fit: contain;
}
.inline-menu {
  display: none;
}
.inline-menu ul {
  display: flex;
  flex-wrap: wrap;
  gap: 0 1.9rem;
}
.inline-menu a {
  display: block;
  padding-block: 0.6rem;
  font-size: 0.97rem;
  font-weight: 500;
}
.inline-menu [aria-current] {
  box-shadow: inset 0 -2px var(--accent);
}
.classic :is(.inline-menu a, summary, .actions a) {
  font-size: 0.82rem;
  letter-spacing: 0.11em;
  text-transform: uppercase;
}
.dropdown-menu {
  flex: none;
}
summary {
  display: flex;
  align-items: center;
  gap: 0.6rem;
  min-height: 3rem;
  font-size: 0.97rem;
  font-weight: 600;
  list-style: none;
  cursor: pointer;
}
summary::-webkit-details-marker {
  display: none;
}
summary::after {
  content: '';
  width: 20px;
  height: 10px;
  border-block: 2px solid;
  background: linear-gradient(currentColor, currentColor) center / 100% 2px no-repeat;
}
[open] summary::after {
  border-color: transparent;
}
.dropdown-menu nav {
  position: absolute;
  inset: 100% 0 auto;
  padding: 0 var(--gutter) 0.5rem;
  background: var(--background);
  box-shadow: 0 1.5rem 2rem -1rem #0005;
}
.dropdown-menu a {
  display: block;
  padding-block: 0.75rem;
  border-top: 1px solid var(--border);
}
.dropdown-menu [aria-current] {
  font-weight: 700;
}

.hero {
  position: relative;
  display: grid;
  align-items: end;
  background: var(--tint);
}
.hero > img {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.hero-text {
  position: relative;
  padding-block: clamp(2.75rem, 7vw, 5rem);
}
.hero .container {
  display: grid;
  justify-items: var(--hero-alignment);
  text-align: var(--hero-alignment);
}
.hero:is(.home, .with-cover) {
  --muted: #fff;
  background: radial-gradient(90% 140% at 90% 0, var(--accent-text), transparent) var(--dark);
  color: #fff;
}
.home h1 {
  font-size: clamp(2.5rem, 1.5rem + 4.6vw, 4.75rem);
}
.home .hero-text {
  padding-block: clamp(4.5rem, 11vw, 8.5rem);
}
.with-cover {
  min-height: clamp(20rem, 34vw, 30rem);
}
.with-cover.home {
  min-height: clamp(30rem, 46vw, 42rem);
}
/* The scrim follows the text, so that the text is readable on any photo. */
.with-cover .hero-text {
  padding-block: 9rem clamp(2.25rem, 5vw, 4rem);
  background: linear-gradient(#0000, #00000014 2rem, #00000070 8rem, #00000094 12rem, #000000b8);
}

.error {
  display: grid;
  place-content: center;
  justify-items: center;
  padding-block: clamp(4rem, 11vw, 8rem);
  text-align: center;
}
.error .status {
  margin-bottom: 0.75rem;
  color: var(--accent-text);
  font-weight: 700;
  letter-spacing: 0.2em;
}
.error .actions {
  margin-top: 2rem;
}

.site-footer {
  background: var(--dark);
  color: #ffffffc7;
  font-size: 0.97rem;
}
.site-footer .columns {
  display: grid;
  gap: 2.25rem 3rem;
  padding-block: clamp(2.75rem, 6vw, 4.5rem);
}
.site-footer h2 {
  margin-bottom: 0.6rem;
  font: 600 0.78rem / 1.5 var(--body-font);
  letter-spacing: 0.14em;
  text-transform: uppercase;
}
.site-footer p {
  max-width: 22rem;
}
.site-footer a {
  color: #fff;
  text-decoration: none;
}
.site-footer a:hover {
  text-decoration: underline;
}
.site-footer .brand {
  align-items: start;
  font-size: 1.6rem;
}
.site-footer li a,
address > *,
.legal > * {
  display: block;
  padding-block: 0.55rem;
  font-style: normal;
  white-space: pre-line;
}
.legal {
  display: flex;
  flex-wrap: wrap;
  gap: 0 1.75rem;
  padding-block: 1rem;
  border-top: 1px solid #ffffff24;
  font-size: 0.87rem;
}
.legal span {
  margin-right: auto;
}

@media (min-width: 52rem) {
  .site-header .container {
    flex-wrap: wrap;
  }
  .inline-menu {
    display: block;
  }
  .dropdown-menu {
    display: none;
  }
  .site-footer .columns {
    grid-template-columns: 5fr 3fr 4fr;
  }
  .site-footer li a,
  address > * {
    padding-block: 0.25rem;
  }
}
@media print {
  nav,
  details,
  .hero > img {
    display: none !important;
  }
  .hero,
  .hero *,
  .site-footer,
  .site-footer * {
    min-height: 0 !important;
    background: none !important;
    color: #000 !important;
  }
}
