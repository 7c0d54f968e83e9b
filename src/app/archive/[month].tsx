export { ArchiveMonthScreen as default } from "@/archive/components/ArchiveMonthScreen";
