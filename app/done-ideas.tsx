export { DoneIdeasScreen as default } from "@/components/wishlist/done-ideas-screen";
