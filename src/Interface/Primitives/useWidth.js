import { useState } from 'react';

/** A view's width, and the `onLayout` that measures it. A hidden view measures nothing and keeps its last width. */
export function useWidth() {
    const [width, setWidth] = useState(0);
    return [width, ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)];
}
