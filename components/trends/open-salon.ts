import { router } from "expo-router";

export function openSalon(salonId: string): void {
  router.push({ pathname: "/salon/[id]", params: { id: salonId } });
}
