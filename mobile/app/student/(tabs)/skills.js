export { SkillsScreen as default } from "@/components/skills/SkillsScreen";
