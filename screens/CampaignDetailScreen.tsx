export function CampaignDetailScreen(): null {
  return null;
}
