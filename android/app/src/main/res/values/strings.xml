<resources>
  <string name="app_name">Magamkok</string>
  <string name="share_failed">Couldn\'t save the notice. Free up some storage and try again.</string>
  <string name="share_no_text">Share the notice as text or a link.</string>
  <string name="widget_description">Today\'s visits and review deadlines at a glance.</string>
  <string name="widget_name">Today</string>
</resources>
