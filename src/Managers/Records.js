import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { useServices } from './Services';

const PAGE = 30;

/**
 * Reads records that stay in SQLite, and reads again after each change to them.
 * @param {'progress' | 'journal' | 'mentor' | null} subject Null reads only once.
 * @param {((db: object, limit: number) => Promise<unknown>) | null} read Stable between renders. Null waits.
 */
export function useRecords(subject, read) {
    const { db } = useServices();
    const revision = useSelector((state) => read && state.revisions[subject]);
    const [request, setRequest] = useState({ limit: PAGE });
    const [result, setResult] = useState({ data: null, failed: false });

    useEffect(() => {
        let wanted = true;
        read?.(db, request.limit).then(
            (data) => wanted && setResult({ data, failed: false }),
            () => wanted && setResult({ data: null, failed: true })
        );
        return () => {
            wanted = false;
        };
    }, [db, read, request, revision]);

    return {
        ...result,
        retry: () => setRequest({ ...request }),
        more: () => result.data?.length >= request.limit && setRequest({ limit: request.limit * 2 })
    };
}
