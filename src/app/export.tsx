export { ExportScreen as default } from "@/pdf/components/ExportScreen";
