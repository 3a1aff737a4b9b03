export { SamplerScreen as default } from "@/components/sampler/sampler-screen";
