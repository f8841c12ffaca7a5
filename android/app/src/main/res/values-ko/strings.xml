<resources>
  <string name="app_name">마감콕</string>
  <string name="share_failed">안내문을 저장하지 못했어요. 저장 공간을 확인하고 다시 시도해 주세요.</string>
  <string name="share_no_text">안내문을 텍스트나 링크로 공유해 주세요.</string>
  <string name="widget_description">오늘의 방문 일정과 리뷰 마감을 한눈에 확인해요.</string>
  <string name="widget_name">오늘 일정</string>
</resources>
