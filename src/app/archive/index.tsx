export { ArchiveScreen as default } from "@/archive/components/ArchiveScreen";
