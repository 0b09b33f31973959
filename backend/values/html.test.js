import assert from 'node:assert/strict';
import { test } from 'node:test';
import { withoutHtml } from './html.js';

test('HTML becomes text with its paragraphs and bullets', () => {
  const html = `<style>p { color: red }</style><h2>Rigger</h2><p class="lead">Tough &amp; <b>soft</b>.<br>
    See <a href="https://example.com">the chart</a>.<img src="x.png" alt="Chart"></p><p>&nbsp;</p>
    <ul><li>Cowhide</li><li>Sizes &lt;XL</li></ul><script>alert(1)</script>
    <table><tr><th>Cuff</th><td>Short</td></tr><tr><th>Lining</th><td>None</td></tr></table>`;
  assert.equal(
    withoutHtml(html),
    'Rigger\n\nTough & soft.\nSee the chart.\n\n• Cowhide\n• Sizes <XL\n\nCuff Short\nLining None',
  );
});

test('text keeps its lines and angle brackets', () => {
  const text = 'For gaps <5 mm and >2 mm.\n\nPrint <name> here, or <a logo>. R&D; tested.';
  assert.equal(withoutHtml(text), text);
  assert.equal(withoutHtml('Nuts &amp; bolts\n&frac12; inch'), 'Nuts & bolts\n½ inch');
});

test('tags nested without end do not overflow the stack', () => {
  assert.match(withoutHtml(`Glove${'<b>'.repeat(3300)}`), /^Glove/);
});
