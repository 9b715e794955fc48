export const TITLE_MAX_CHARS = 200;

// Android reads a row through a 2 MB window, and a character can take six bytes when stored.
export const BODY_MAX_CHARS = 200000;

export const isBlank = ({ title, body }) => !/\S/.test(title) && !/\S/.test(body);

/** The opening of a body on one line, cut between whole characters. */
export const excerptOf = (body) => Array.from(body.trim().slice(0, 400)).slice(0, 160).join('').replace(/\s+/g, ' ');
