export const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

export const sum = (values) => values.reduce((total, value) => total + value, 0);

/** Seconds as 3:07 or 1:03:07. */
export function clockTime(seconds) {
    const whole = Math.max(0, Math.floor(seconds));
    const [hours, minutes] = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60];
    const pad = (value) => String(value).padStart(2, '0');
    return `${hours > 0 ? `${hours}:${pad(minutes)}` : minutes}:${pad(whole % 60)}`;
}
