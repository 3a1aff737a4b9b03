import { useIsFocused } from "expo-router";
import isEqual from "lodash-es/isEqual";
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from "react";
import type { Transaction } from "@/adapters/database";
import { useAdapters } from "@/hooks/use-adapters";

export interface QueryResult<Data> {
  /** Undefined before the first result and after a failure. Holds the previous result during a refetch. */
  data: Data | undefined;
  hasFailed: boolean;
  retry: () => void;
}

interface SettledRequest<Data> {
  key: string;
  data?: Data;
  hasFailed: boolean;
}

/**
 * Runs `query` while the screen is focused, and again when the revision or `parameters` change.
 * `parameters` are compared as JSON. A change of `query` does not refetch. It must not resolve to undefined.
 */
export function useDatabaseQuery<Parameters extends unknown[], Data>(
  query: (transaction: Transaction, ...parameters: Parameters) => Promise<Data>,
  ...parameters: Parameters
): QueryResult<Data> {
  const { database } = useAdapters();
  const isFocused = useIsFocused();
  const revision = useSyncExternalStore(isFocused ? database.subscribe : skipSubscription, database.getRevision);
  const [settledRequest, setSettledRequest] = useState<SettledRequest<Data> | null>(null);

  const key = JSON.stringify([revision, parameters]);
  const needsFetch = isFocused && settledRequest?.key !== key;
  const fetchData = useEffectEvent(() => database.read((transaction) => query(transaction, ...parameters)));

  useEffect(() => {
    if (!needsFetch) {
      return undefined;
    }
    let isSuperseded = false;
    fetchData().then(
      (data) => {
        if (!isSuperseded) {
          // An equal result keeps its identity, so that its consumers do not render again.
          setSettledRequest((last) => ({ key, data: isEqual(last?.data, data) ? last?.data : data, hasFailed: false }));
        }
      },
      () => {
        if (!isSuperseded) {
          setSettledRequest({ key, hasFailed: true });
        }
      },
    );
    return () => {
      isSuperseded = true;
    };
  }, [needsFetch, key]);

  return {
    data: settledRequest?.data,
    hasFailed: settledRequest?.hasFailed ?? false,
    retry: () => setSettledRequest(null),
  };
}

function skipSubscription(): () => void {
  return () => undefined;
}
