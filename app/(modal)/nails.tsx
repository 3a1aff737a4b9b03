export { NailsScreen as default } from "@/components/nails/nails-screen";
