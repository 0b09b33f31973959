/* Tables and lists, on a screen and on paper */
.scroll {
  position: relative;
  overflow-x: auto;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 10px 12px;
  text-align: left;
}
th:first-child,
td:first-child {
  padding-left: 0;
}
th:last-child,
td:last-child {
  padding-right: 0;
}
td {
  max-width: 420px;
}
thead th {
  color: var(--support);
  font-size: 12px;
  font-weight: 600;
}
tbody tr {
  border-top: 1px solid var(--divider);
}
tbody th {
  font-weight: 600;
}
.number {
  text-align: right;
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}
.inputs :is(th, td) {
  padding-block: 6px;
}
.inputs input {
  min-width: 170px;
}
.inputs select {
  min-width: 84px;
}
.inputs .number input {
  width: 110px;
  min-width: 0;
  margin-left: auto;
  text-align: right;
}
.report :is(th, td):not(:last-child) {
  width: 12%;
}
.clipped {
  display: -webkit-box;
  overflow: hidden;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
.pinned {
  position: sticky;
  bottom: 0;
  padding: 12px 0 16px;
  background: var(--card);
}
td.number .error {
  white-space: normal;
}
.unbroken {
  white-space: nowrap;
}
.facts {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  gap: 8px 16px;
}
.facts dt {
  color: var(--support);
}
.facts dd {
  text-align: right;
}
.totals {
  padding: 16px;
  border-radius: 16px;
  background: var(--wash);
  font-variant-numeric: tabular-nums;
}
.totals :is(dt, dd):last-of-type {
  color: var(--brand-text);
  font-size: 16px;
  font-weight: 700;
}
.timeline {
  display: grid;
  gap: 12px;
  padding: 0;
  list-style: none;
}
.timeline li {
  padding-left: 12px;
  border-left: 3px solid var(--brand);
}
.thumb {
  flex: none;
  width: 44px;
  height: 44px;
  border-radius: 14px;
  background: var(--inset);
  object-fit: cover;
}
.pictured {
  display: flex;
  align-items: center;
  gap: 12px;
}
.pictures {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(130px, 1fr));
  gap: 16px;
}
.pictures > div {
  display: grid;
  gap: 8px;
  align-content: start;
}
.pictures button {
  width: 100%;
}
.pictures img {
  width: 100%;
  aspect-ratio: 1;
  border-radius: 16px;
  background: var(--inset);
  object-fit: contain;
}

@media screen and (max-width: 560px) {
  th,
  td {
    padding-inline: 6px;
  }
  thead .number {
    white-space: normal;
  }
  .inputs .number input {
    width: 84px;
  }
  .band nav a,
  .tabs a {
    padding-inline: 10px;
  }
}

.on-paper {
  display: none;
}
@media print {
  tbody th {
    overflow-wrap: anywhere;
  }
  :root {
    color-scheme: light;
  }
  body {
    background: none;
    font-size: 12px;
  }
  .band,
  .on-screen,
  button {
    display: none;
  }
  .on-paper {
    display: block;
  }
  main {
    padding: 0;
  }
  .card {
    padding: 0;
    box-shadow: none;
  }
  .columns {
    gap: 32px;
  }
  tr {
    break-inside: avoid;
  }
  a {
    color: inherit;
    text-decoration: none;
  }
}
