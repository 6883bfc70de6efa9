groups:
  - name: loyalty
    rules:
      - alert: ServerDown
        expr: up{job="loyalty"} == 0
        for: 2m
      # Without the node exporter, BackupFailed would stay silent.
      - alert: MachineUnwatched
        expr: absent(node_systemd_unit_state{name="mall-loyalty-backup.timer",state="active"} == 1)
        for: 10m
        annotations:
          summary: The node exporter or the backup timer is not running
      - alert: DatabaseDown
        expr: loyalty_database_up == 0
        for: 2m
      - alert: Unhealthy
        expr: loyalty_healthy == 0
        for: 2m
        annotations:
          summary: GET /health says why
      - alert: DiskLow
        expr: loyalty_disk_free_bytes < 5e9
      - alert: QueueSlow
        expr: loyalty_queue_age_seconds > 300
      - alert: FewAutomaticApprovals
        expr: loyalty_claims_auto_approved_ratio < 0.5 and loyalty_claims_checked > 50
      - alert: SmsBudgetLow
        expr: loyalty_sms_left < 100
        annotations:
          summary: At 0 nobody of this kind can sign in by phone until midnight. See SMS_PER_DAY
      - alert: ImagesNotRemoved
        expr: loyalty_images_to_remove > 0
        for: 2d
      - alert: BackupFailed
        expr: node_systemd_unit_state{name="mall-loyalty-backup.service",state="failed"} == 1
