import { router } from "expo-router";
import { type SamplerRequest, useSamplerStore } from "@/store/sampler";

/** Presents the Color Sampler, which closes itself on Cancel and before it calls `request.onConfirm`. */
export function openSampler(request: SamplerRequest): void {
  useSamplerStore.setState({ request });
  // Unlike `push`, `navigate` opens no second copy on a double tap.
  router.navigate("/sampler");
}
