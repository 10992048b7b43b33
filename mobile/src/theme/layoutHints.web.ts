// When a flex column grows, a browser lays all of it out again. In a block, only what changed.
export const plainFlow = { display: 'block', contain: 'layout' };

export const selfContained = { contain: 'content' };
