const SAMARITANS = [{ name: 'Samaritans', number: '116 123' }];

/** Crisis lines by ISO country code. */
export const CRISIS_LINES = {
    AU: [{ name: 'Lifeline', number: '13 11 14' }],
    BE: [
        { name: 'Centre de Prévention du Suicide', number: '0800 32 123' },
        { name: 'Zelfmoordlijn', number: '1813' }
    ],
    CA: [{ name: '9-8-8 Suicide Crisis Helpline', number: '988' }],
    CH: [{ name: 'Die Dargebotene Hand / La Main Tendue', number: '143' }],
    DE: [{ name: 'TelefonSeelsorge', number: '0800 111 0 111' }],
    ES: [{ name: 'Línea 024', number: '024' }],
    FR: [{ name: 'Numéro national de prévention du suicide', number: '3114' }],
    GB: SAMARITANS,
    IE: SAMARITANS,
    IN: [{ name: 'Tele MANAS', number: '14416' }],
    NZ: [{ name: '1737 Need to talk?', number: '1737' }],
    US: [{ name: '988 Suicide & Crisis Lifeline', number: '988' }]
};
