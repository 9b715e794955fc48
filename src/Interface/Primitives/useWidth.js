import { useState } from 'react';

/** A view's width, and the `onLayout` that measures it. A hidden view measures nothing and keeps its last width. */
export function useWidth(expected = 0) {
    const [width, setWidth] = useState(expected);
    return [width, ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)];
}
