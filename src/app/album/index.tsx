export { AlbumScreen as default } from "@/cards/components/AlbumScreen";
