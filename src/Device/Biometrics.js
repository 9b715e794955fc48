// Android's answer, and LAErrorPasscodeNotSet as iOS prints it.
const NO_PASSCODE = /BIOMETRIC_ERROR_NONE_ENROLLED|Code=-5\b/;

export function createBiometrics(Biometrics) {
    const sensor = new Biometrics({ allowDeviceCredentials: true });
    return {
        /**
         * Asks for a face, a fingerprint or the passcode.
         * @returns {Promise<'confirmed' | 'cancelled' | 'noPasscode' | 'error'>}
         */
        async confirm(promptMessage) {
            try {
                const { available, error } = await sensor.isSensorAvailable();
                if (!available && NO_PASSCODE.test(error)) {
                    return 'noPasscode';
                }
                return (await sensor.simplePrompt({ promptMessage })).success ? 'confirmed' : 'cancelled';
            } catch {
                return 'error';
            }
        }
    };
}
