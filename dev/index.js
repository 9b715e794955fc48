import { createRoot } from 'react-dom/client';
import { useWindowDimensions } from 'react-native';

import { App } from '../App';
import { createPreview } from './Browser/Preview';
import { Panel } from './Panel';
import { LockScreen } from './Panel/LockScreen';

function Window({ preview }) {
    const wide = useWindowDimensions().width >= 800;
    return (
        <div className={wide ? 'desk' : undefined}>
            <main>
                <App runtime={preview.runtime} />
                <LockScreen preview={preview} />
            </main>
            {wide && <Panel preview={preview} />}
        </div>
    );
}

createPreview().then((preview) => {
    window.preview = preview;
    createRoot(document.getElementById('root')).render(<Window preview={preview} />);
});
