import type { Transaction } from "@/adapters/database";

/** Returns the time of the first launch with this database. The first call stores `currentTime` as that time. */
export async function resolveFirstLaunchTime(transaction: Transaction, currentTime: Date): Promise<Date> {
  await transaction.execute("INSERT INTO installation (id, first_launch_at) VALUES (1, ?) ON CONFLICT DO NOTHING", [
    currentTime.toISOString(),
  ]);
  const [row] = await transaction.execute<{ first_launch_at: string }>("SELECT first_launch_at FROM installation");
  return new Date(row?.first_launch_at ?? currentTime);
}
