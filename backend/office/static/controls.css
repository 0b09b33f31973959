/* Buttons, fields, chips and notices */
button,
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  padding: 4px 20px;
  border: 0;
  border-radius: 18px;
  background: var(--brand);
  box-shadow: 0 4px 0 var(--lip);
  color: #fff;
  font: inherit;
  font-size: 15px;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
button:active,
.button:active {
  translate: 0 3px;
  box-shadow: 0 1px 0 var(--lip);
}
.quiet,
.quiet:active {
  border: 1px solid var(--outline);
  background: var(--card);
  box-shadow: none;
  color: var(--brand-text);
  font-size: 14px;
}
.quiet.bad {
  color: var(--bad);
}
.field {
  display: flex;
  flex-direction: column;
  gap: 4px;
  min-width: 0;
}
label,
legend {
  font-size: 13px;
  font-weight: 600;
}
input,
select,
textarea {
  width: 100%;
  min-height: 44px;
  padding: 10px 14px;
  border: 1px solid var(--outline);
  border-radius: 16px;
  background: var(--card);
  color: inherit;
  font: inherit;
}
select {
  padding-right: 36px;
  appearance: none;
  background:
    linear-gradient(45deg, transparent 50%, currentColor 50%) right 21px center / 5px 5px no-repeat,
    linear-gradient(135deg, currentColor 50%, transparent 50%) right 16px center / 5px 5px no-repeat,
    var(--card);
}
textarea {
  resize: vertical;
}
input::file-selector-button {
  margin-right: 12px;
  padding: 4px 12px;
  border: 0;
  border-radius: 12px;
  background: var(--wash);
  color: var(--brand-text);
  font: inherit;
  font-weight: 600;
}
[aria-invalid='true'] {
  border: 2px solid var(--bad);
}
.error {
  color: var(--bad);
  font-size: 13px;
  font-weight: 600;
}
summary {
  padding: 11px 0;
  color: var(--brand-text);
  font-weight: 600;
  cursor: pointer;
}
progress {
  width: 100%;
  height: 16px;
  accent-color: var(--brand);
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.tabs a {
  display: inline-flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 16px;
  border-radius: 22px;
  background: var(--inset);
  color: var(--text);
  font-size: 13px;
  text-decoration: none;
}
.tabs a[aria-current] {
  background: var(--brand);
  color: #fff;
}
.chip {
  display: inline-block;
  padding: 3px 10px;
  border-radius: 99px;
  background: var(--tone-fill);
  color: var(--tone);
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;
}
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}
.notice {
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--tone-fill);
  color: var(--tone);
  font-weight: 600;
}
.notice a {
  color: inherit;
}
.empty {
  align-items: center;
  gap: 4px;
  padding: 48px 16px;
  text-align: center;
}
.figure {
  font-size: 22px;
  font-weight: 700;
  color: var(--brand-text);
}
