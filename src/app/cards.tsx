export { CardDrawScreen as default } from "@/cards/components/CardDrawScreen";
