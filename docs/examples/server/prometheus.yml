global:
  scrape_interval: 30s
  evaluation_interval: 30s
rule_files: [alerts.yml]
alerting:
  alertmanagers:
    - static_configs:
        - targets: ['127.0.0.1:9093']
scrape_configs:
  - job_name: loyalty
    authorization:
      credentials_file: loyalty-token
    static_configs:
      - targets: ['127.0.0.1:3000']
  - job_name: machine
    static_configs:
      - targets: ['127.0.0.1:9100']
