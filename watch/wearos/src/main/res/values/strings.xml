<resources>
  <string name="app_name">Readback</string>

  <string name="signed_out_title">Not signed in</string>
  <string name="signed_out_body">Sign in to Readback on your phone.</string>
  <string name="empty_title">No messages yet</string>
  <string name="empty_body">New messages will vibrate here.</string>

  <string name="acknowledge">Acknowledge</string>
  <string name="ack_required">Ack required</string>
  <string name="ack_required_count">1 of %1$d to acknowledge</string>
  <string name="ack_waiting">Waiting for phone</string>
  <string name="ack_waiting_body">Saved. It sends when your phone is in range.</string>
  <string name="acknowledged">Acknowledged</string>
  <string name="ack_failed">Not saved. Try again.</string>
  <string name="message_details">%1$s · %2$s</string>

  <string name="heart_rate_bpm">%1$d bpm</string>
  <string name="heart_rate_measuring">Finding your pulse</string>
  <string name="heart_rate_running">Monitoring heart rate</string>
  <string name="heart_rate_stopped">Heart rate is not monitored</string>
  <string name="heart_rate_start">Start monitoring</string>
  <string name="heart_rate_start_prompt">Tap to start monitoring.</string>
  <string name="heart_rate_permission">Readback needs the sensor to alert command when your heart rate is unsafe.</string>
  <string name="heart_rate_allow">Allow sensor</string>
  <string name="heart_rate_background_permission">Allow the sensor all the time, or monitoring can stop when the screen turns off.</string>
  <string name="heart_rate_background_allow">Allow all the time</string>
  <string name="heart_rate_high">High heart rate</string>
  <string name="heart_rate_low">Low heart rate</string>
  <string name="heart_rate_alert_body">Check in with command.</string>
  <string name="heart_rate_no_signal">No heart rate</string>
  <string name="heart_rate_no_signal_body">Tighten the strap and check in with command.</string>
  <string name="dismiss">Dismiss</string>

  <string name="notifications_permission">Allow notifications to read and acknowledge without opening the app.</string>
  <string name="notifications_allow">Allow notifications</string>
  <string name="alert_title">Readback alert</string>
  <string name="alert_body">Check your phone.</string>
  <string name="channel_urgent">Urgent alerts</string>
  <string name="channel_message">Messages</string>
  <string name="channel_monitoring">Heart rate monitoring</string>
</resources>
