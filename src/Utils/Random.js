/** A copy of a list in random order. */
export function shuffle(items) {
    const left = [...items];
    return items.map(() => left.splice(Math.floor(Math.random() * left.length), 1)[0]);
}
