export { AlbumCardScreen as default } from "@/cards/components/AlbumCardScreen";
