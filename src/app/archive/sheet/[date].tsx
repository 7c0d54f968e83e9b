export { ArchivedSheetScreen as default } from "@/archive/components/ArchivedSheetScreen";
