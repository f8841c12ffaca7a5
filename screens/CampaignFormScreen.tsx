export function CampaignFormScreen(): null {
  return null;
}
