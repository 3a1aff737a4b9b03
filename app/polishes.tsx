export { PolishesScreen as default } from "@/components/polishes/polishes-screen";
