export { DiaryEditorScreen as default } from "@/diary/components/DiaryEditorScreen";
