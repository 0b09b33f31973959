@font-face {
  font-family: Montserrat;
  font-weight: 100 900;
  font-display: swap;
  src: url('/pay/fonts/latin') format('woff2');
}
@font-face {
  font-family: Montserrat;
  font-weight: 100 900;
  font-display: swap;
  src: url('/pay/fonts/latin-ext') format('woff2');
  unicode-range: U+0100-02BA;
}
:root {
  --page: #f5f2ee;
  --card: #ffffff;
  --text: #111827;
  --outline: #767f91;
  --brand: #0f766e;
  --brand-lip: #0a524d;
  --brand-text: #0f766e;
  --bad: #b91c1c;
  --bad-fill: #fee2e2;
  --caution: #92400e;
  --caution-fill: #fef3c7;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #0a0a0a;
    --card: #161616;
    --text: #f5f5f5;
    --outline: #737373;
    --brand: #c2410c;
    --brand-lip: #9a3412;
    --brand-text: #fb923c;
    --bad: #fca5a5;
    --bad-fill: #450a0a;
    --caution: #fcd34d;
    --caution-fill: #451a03;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--page);
  color: var(--text);
  font:
    0.875rem/1.45 Montserrat,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
main {
  display: grid;
  gap: 16px;
  max-width: 30rem;
  margin: auto;
  padding: 16px;
}
h1 {
  font-size: 1.125rem;
}
h2 {
  font-size: 1rem;
}
ul {
  padding-left: 20px;
}
a,
.supplier {
  color: var(--brand-text);
  font-weight: 700;
}
header strong {
  color: var(--brand-text);
  font-size: 1.375rem;
}
form {
  display: grid;
  grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
  gap: 12px;
}
.whole,
.cardName,
.cardNumber,
button {
  grid-column: 1 / -1;
}
label {
  display: block;
  margin-bottom: 4px;
  font-weight: 600;
}
input {
  width: 100%;
  min-height: 50px;
  padding: 0 16px;
  border: 1px solid var(--outline);
  border-radius: 16px;
  background: var(--card);
  color: inherit;
  font: inherit;
  /* Any smaller and iOS zooms the page when the field is tapped. */
  font-size: 1rem;
}
input[aria-invalid] {
  border: 2px solid var(--bad);
}
:focus-visible {
  outline: 2px solid var(--brand-text);
  outline-offset: 2px;
}
button {
  min-height: 54px;
  margin: 8px 0 4px;
  border: 0;
  border-radius: 18px;
  background: var(--brand);
  box-shadow: 0 4px var(--brand-lip);
  color: #ffffff;
  font: inherit;
  font-size: 0.9375rem;
  font-weight: 700;
}
.danger {
  --brand: #b91c1c;
  --brand-lip: #7f1d1d;
}
button:active {
  translate: 0 3px;
  box-shadow: 0 1px var(--brand-lip);
}
.error {
  margin-top: 4px;
  color: var(--bad);
}
.notice {
  padding: 12px 16px;
  border-radius: 16px;
}
.notice span {
  display: inline-block;
  font-weight: 600;
}
.bad {
  background: var(--bad-fill);
  color: var(--bad);
}
.caution {
  background: var(--caution-fill);
  color: var(--caution);
}
.result {
  display: grid;
  gap: 8px;
  padding: 32px 24px;
  border-radius: 24px;
  background: var(--card);
  text-align: center;
}
