import { createSite, readAsset, renderLinks, serveContent, servePage } from './routing';

export const handleArticleRequest = createSite({
  '/': servePage(
    'Quiet beaches at the end of the line',
    `<article>
      <p>Stay on the slow train after the resorts, and the carriage empties along with the sand.</p>
      <img src="/coast.png" alt="A sailing boat off a sandy beach">
      <p>From the last station a footpath follows the sea wall for a mile, then drops through the
      dunes. Nothing is sold there, so carry water and something to eat.</p>
      <h2>When to go</h2>
      <p>Low tide uncovers a second bay beyond the headland. Check the tide table before you walk
      round, because the way back closes two hours before high water.</p>
      <h2>Getting home</h2>
      <p>Trains leave hourly until early evening. The platform has a bench and a view.</p>
    </article>
    ${renderLinks({ 'What to pack': '/packing', 'Your tickets': 'https://files.test/' })}`,
  ),
  '/packing': servePage(
    'What to pack',
    `<article>
      <p>One small bag is enough for a day.</p>
      <ul><li>A towel and a warm layer<li>Water and lunch<li>A tide table<li>The return ticket</ul>
    </article>
    ${renderLinks({ 'Quiet beaches': '/' })}`,
  ),
  '/coast.png': serveContent('image/png', readAsset('coast.png')),
});
