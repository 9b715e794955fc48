import { useEffect, useState } from 'react';

const UNREADABLE = 'data:,';

/** An address that the browser can load, for one that may name a file of the stand-in phone. */
export async function addressOf(uri, files) {
    return uri.startsWith('file://')
        ? files.bytesAt(uri).then(
              (bytes) => URL.createObjectURL(new Blob([bytes])),
              () => UNREADABLE
          )
        : uri;
}

export function useAddress(uri, files) {
    const [address, setAddress] = useState(null);
    useEffect(() => {
        let wanted = true;
        addressOf(uri, files).then((found) => wanted && setAddress(found));
        return () => {
            wanted = false;
        };
    }, [uri, files]);
    return address;
}
