/** An expected way for something outside the app to fail. `reason` is a short word that callers act on. */
export class Failure extends Error {
    constructor(reason, cause) {
        super(reason, { cause });
        this.reason = reason;
    }
}
