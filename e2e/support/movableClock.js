// Preloaded into a server under test. A message with an instant sets its clock, which then runs on.
const realNow = Date.now;
let offset = 0;
Date.now = () => realNow() + offset;

process.on('message', (instant) => {
  offset = instant - realNow();
  process.send?.('moved');
});
process.channel?.unref();
