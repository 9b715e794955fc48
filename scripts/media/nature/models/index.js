// Each model exports `settings`, the valibot entries that it adds to a layer, and `play(scene, layer)`.
export * as birds from './birds.js';
export * as crackle from './crackle.js';
export * as crickets from './crickets.js';
export * as drips from './drips.js';
export * as flames from './flames.js';
export * as hush from './hush.js';
export * as rain from './rain.js';
export * as stream from './stream.js';
export * as surf from './surf.js';
export * as thunder from './thunder.js';
export * as wind from './wind.js';
