const PHASES = ['active', 'inactive', 'background'];

/** Whether the app is 'active', 'inactive' (on screen but covered) or in the 'background'. */
export function createAppState(AppState) {
    const known = (phase) => (PHASES.includes(phase) ? phase : 'active');
    return {
        current: () => known(AppState.currentState),
        subscribe(listener) {
            const subscription = AppState.addEventListener('change', (phase) => listener(known(phase)));
            return () => subscription.remove();
        }
    };
}
